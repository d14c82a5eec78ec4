import * as v from 'valibot';
import { blankIsRefused, typedPercent } from '../../shared/domain/input/typed';
import { humidityPercent } from '../../shared/domain/records/limits';

export const readingForm = v.object({ pct: v.pipe(typedPercent, blankIsRefused, humidityPercent) });
