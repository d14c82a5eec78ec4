// The brands, lines and factories are made up.

export const MAKERS = [
  { brand: 'Valle Hondo', factory: 'Fábrica San Telmo', country: 'Nicaragua' },
  { brand: 'Casa Almendro', factory: 'El Roble', country: 'Honduras' },
  { brand: 'Tres Lomas', factory: 'La Ceiba', country: 'Dominican Republic' },
  { brand: 'Maison Brune', factory: 'Tabacalera del Cañón', country: 'Dominican Republic' },
  { brand: 'Río Seco', factory: 'Los Jícaros', country: 'Nicaragua' },
  { brand: 'La Niña Vieja', factory: 'Vegas de Piñón', country: 'Cuba' },
  { brand: "Miller's Wharf", factory: 'Wharf Street Works', country: 'United States' },
  { brand: 'Volcán Azul', factory: 'Tabacos Catemaco S.A.', country: 'Mexico' },
  { brand: 'São Bento', factory: 'Manufatura do Recôncavo', country: 'Brazil' },
  { brand: 'Peña & Sol', factory: 'Finca Las Brumas', country: 'Costa Rica' },
];

export const LINES = [
  'Serie Oscura',
  'Serie Clara',
  'Clásica',
  'Añejado',
  'Edición Limitada',
  '1926 Aniversario',
  'Cosecha Tardía',
  'Reserva de la Familia',
];

export const SHAPES = [
  'Robusto',
  'Corona',
  'Lancero',
  'Toro',
  'Belicoso',
  'Pirámide',
  'Churchill',
  'Petit Corona',
  'Panetela',
  'Perfecto',
  'Lonsdale',
  'Reserva',
];

export const EPITHETS = [
  'Fino',
  'Grande',
  'Claro',
  'Maduro',
  'Extra',
  'Añejo',
  'Especial',
  'Gordo',
];

export const LONG_ENDING = 'Gran Reserva del Centenario, Edición Única en Caja de Cedro Español';

export const LEAVES = [
  'Maduro',
  'Habano',
  'Corojo',
  'Criollo',
  'Connecticut Shade',
  'Sumatra',
  'Mata Fina',
  'San Andrés',
  'Cameroon',
];

export const REMARKS = [
  'The pepper has gone quiet.',
  'Dark chocolate from the first third, and a long, even burn.',
  'Espresso up front now, cedar on the finish.',
  'A tight draw until the band, then it opened up.',
  'Needs another year.',
  'On the porch after the rain, with a café con leche ☕',
  'Sweeter than I remembered, almost crème brûlée.',
  'One touch-up near the middle. Pale, firm ash.',
  'Hay and honey on the cold draw.',
  'The last inch turned bitter, so I let it go.',
  'Best of the box so far 🙂',
];

export const LOCATIONS = ['Cabinet', 'Desktop', 'Travel case'];

export const BOX_NOTES = [
  'Box code RAT NOV 22. Keep two for later.',
  'A birthday present.',
  'Two wrappers cracked at the foot.',
];
