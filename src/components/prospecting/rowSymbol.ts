import type { PermitKind } from '../../domain/permit';
import type { DiagnosticRow, PermitRow } from '../../domain/prospecting/rows';
import { colors, energyClassColors } from '../../theme';

type RowSymbol = { code: string; backgroundColor: string; textColor: string };

const PERMIT_KIND_COLORS: Record<PermitKind, string> = {
  PC: colors.accent,
  DP: colors.information,
  PA: colors.zoning,
  PD: colors.warning,
};

/** Returns the energy class or permit kind that stands for `row` in the list and on the map. */
export function getRowSymbol(row: DiagnosticRow | PermitRow): RowSymbol {
  if (row.dataset === 'permits') {
    const { kind } = row.permit;
    return { code: kind, backgroundColor: PERMIT_KIND_COLORS[kind], textColor: colors.onDark };
  }
  const { energyClass } = row.diagnostic;
  const { background, text } = energyClassColors[energyClass];
  return { code: energyClass, backgroundColor: background, textColor: text };
}
