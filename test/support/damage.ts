export const PAGE = 4096;

export const withPageFilled = (file: Buffer, page: number, byte: number) =>
  Buffer.from(file).fill(byte, (page - 1) * PAGE, page * PAGE);

const withBadPageIn = (name: string) => phone => {
  const [{ rootpage }] = phone.query(`SELECT rootpage FROM sqlite_master WHERE name = '${name}'`);
  return withPageFilled(phone.readFile(), rootpage, 0xa5);
};

/** Each gives a damaged copy of the phone's database. */
export const DAMAGE = {
  'a bad header': phone => phone.readFile().fill('x', 0, 16),
  'a bad page of items': withBadPageIn('item'),
  'a bad page of tastings': withBadPageIn('tasting'),
  'a bad page that no read touches': withBadPageIn('tasting_by_item'),
  'its second half missing': phone => phone.readFile().subarray(0, phone.readFile().length / 2),
  'its last bytes missing': phone => phone.readFile().subarray(0, -100),
  'nothing but its header': phone => phone.readFile().subarray(0, 100),
};
