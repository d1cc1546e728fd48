import type { LapTable, LapView } from '../../session/lapTable';
import { estimateTimeWidthEm } from '../../text/textWidth';
import { formatElapsed } from '../../timer/durationFormat';

export interface LapLayout {
  view: LapView;
  fontSize: number;
  /** The least width of each of the four columns. */
  columnWidths: number[];
}

export const LAP_ROW_PADDING = 10;
export const LAP_COLUMN_GAP = 6;
const CARD_BORDER_WIDTH = 1;
const MAX_FONT_SIZE = 15;
const PLUS_SIGN_WIDTH_EM = 0.7;
const MIN_NAME_WIDTH_EM = 5;

/** The largest text, up to the user's font scale, at which the columns stay apart. */
export function getLapLayout(
  view: LapView,
  { rows, statistics }: LapTable,
  listWidth: number,
  fontScale: number,
): LapLayout {
  const numberEm = estimateTimeWidthEm(String(rows.length + 1));
  const totalEm = estimateTimeWidthEm(
    formatElapsed(rows[rows.length - 1]?.totalMs ?? 0),
  );
  const lapEm = estimateTimeWidthEm(formatElapsed(statistics?.slowestMs ?? 0));
  const widthsEm =
    view === 'laps'
      ? [numberEm, lapEm, totalEm, lapEm + PLUS_SIGN_WIDTH_EM]
      : [numberEm, MIN_NAME_WIDTH_EM, totalEm, totalEm + PLUS_SIGN_WIDTH_EM];
  const textWidth =
    listWidth - 2 * (CARD_BORDER_WIDTH + LAP_ROW_PADDING) - 3 * LAP_COLUMN_GAP;
  const fittingSize =
    textWidth / widthsEm.reduce((sum, widthEm) => sum + widthEm);
  const fontSize = Math.max(
    1,
    Math.min(MAX_FONT_SIZE * fontScale, fittingSize),
  );
  return {
    view,
    fontSize,
    columnWidths: widthsEm.map(widthEm => widthEm * fontSize),
  };
}
