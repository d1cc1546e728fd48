/** Advance widths of Inter SemiBold's tabular figures, rounded up. */
const DIGIT_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.3;

export function estimateTimeWidthEm(text: string): number {
  const digitCount = text.replace(/\D/g, '').length;
  return (
    digitCount * DIGIT_WIDTH_EM +
    (text.length - digitCount) * SEPARATOR_WIDTH_EM
  );
}
