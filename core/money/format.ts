/** `$1,250.00`, `A$80.00`: the same text on every device, in the report and in the portal. */
export function formatMoney(minorUnits: number, currency: string): string {
  return new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  }).format(minorUnits / 100);
}

/** `1250.00`: an amount as it stands in a field. */
export function plainAmount(minorUnits: number, decimalMark = '.'): string {
  const digits = String(minorUnits).padStart(3, '0');
  return `${digits.slice(0, -2)}${decimalMark}${digits.slice(-2)}`;
}
