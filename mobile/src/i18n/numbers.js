/** 125000 gives 1,25,000, grouped in lakhs as in India. */
export const formatCount = (count) => count.toLocaleString('en-IN');
