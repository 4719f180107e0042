import type { ChampionshipFormat } from '../../records/championship';
import type { FormatOptions } from '../setup';
import type { FormatModule, FormatOf } from './formatModule';
import { groupsFormat } from './groupsFormat';
import { knockoutFormat } from './knockoutFormat';
import { rotationFormat } from './rotationFormat';
import { roundRobinFormat } from './roundRobinFormat';
import { seriesFormat } from './seriesFormat';
import { swissFormat } from './swissFormat';

const FORMAT_MODULES: { [Kind in ChampionshipFormat['kind']]: FormatModule<FormatOf<Kind>> } = {
  round_robin: roundRobinFormat,
  knockout: knockoutFormat,
  groups_knockout: groupsFormat,
  swiss: swissFormat,
  rotation: rotationFormat,
  series: seriesFormat,
};

export const FORMAT_KINDS = Object.keys(FORMAT_MODULES) as ChampionshipFormat['kind'][];

export function getFormatModule({ kind }: Pick<ChampionshipFormat, 'kind'>): FormatModule {
  return FORMAT_MODULES[kind];
}

export function createFormat(options: FormatOptions, entrantCount: number): ChampionshipFormat {
  return getFormatModule(options).createFormat(options, entrantCount);
}

export function countFixtures(format: ChampionshipFormat, entrantIds: readonly string[]): number {
  return getFormatModule(format).countFixtures(format, entrantIds);
}
