// The engine's heavy half: evidence in; score, signals and reason out. It loads the models.

export { brandOwning, brandsNamedIn } from './brands/brands.js';
export { examine, examineCodes } from './examine.js';
export { judgeEmail } from './judge-email.js';
export { judgeJourney, reasonNotToRequest } from './judge-journey.js';
export { judgeLink } from './judge-link.js';
export { judgePage } from './judge-page.js';
export { MODEL_VERSION } from './model/model.js';
export { carriedAddresses } from './sites/carried-addresses.js';
export { BRAND_IDS, EVIDENCE_CODES, withEvidence } from './signals/evidence.js';
export { isShortener } from './sites/shorteners.js';
export { siteOf } from './sites/site-of.js';
export { wrapperLayers } from './sites/unwrap.js';
