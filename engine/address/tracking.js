// Adverts, newsletters and share buttons add these to any link. They say who sent the visitor, and
// nothing about where the link leads.

const FAMILIES = 'utm mtm pk hsa gad mc fb vero oly _branch _hs';
const NAMES = `gbraid wbraid srsltid igsh igshid mibextid sfnsn si _ga _gl _gac _hsenc _hsmi mkt_tok
  li_fat_id epik sccid s_kwcid ef_id rdt_cid cjevent awc spm _openstat _kx s_cid cmpid campaignid
  adgroupid adid affid aff_id ref_src trk`;
const anyOf = (list) => list.split(/\s+/).join('|');
const TRACKING = new RegExp(
  `[?&](?:(?:${anyOf(FAMILIES)})_\\w*|${anyOf(NAMES)}|\\w*cl(?:ic)?k?_?(?:id|src))=[^&]*`,
  'gi',
);

/** The query without its tracking parameters: '' or starting with '?'. */
export const withoutTracking = (query) => query && query.replace(TRACKING, '').replace(/^&/, '?');
