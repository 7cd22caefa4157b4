/** '7999.00' gives ₹7,999, and '149.5' gives ₹149.50, grouped in lakhs as in India. */
export function formatRupees(amount) {
  const value = Number(amount);
  const digits = Number.isInteger(value) ? 0 : 2;
  const options = { minimumFractionDigits: digits, maximumFractionDigits: digits };
  return `₹${value.toLocaleString('en-IN', options)}`;
}
/** 125000 gives 1,25,000, grouped in lakhs as in India. */
export const formatCount = (count) => count.toLocaleString('en-IN');
