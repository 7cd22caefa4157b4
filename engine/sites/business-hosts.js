// Hosts that Indian businesses put in their text messages, but whose owners we could not confirm.
// None is ever Safe by its name, and none is accused of imitating the brand that it resembles. A
// host with strong evidence of its owner belongs in the brand table instead.

const hosts = (...groups) => new Set(groups.flatMap((group) => group.trim().split(/\s+/)));

/** They pass the visitor on, so the server judges where they lead. */
export const BUSINESS_SHORTENERS = hosts(
  // Banks, lenders and payment firms
  `axbk.in bnkbzr.co bobcard.io crd.ac fdrl.in hdfcbk.net icici.co idfcfb.in
  idfcfir.st indusb.in itgi.in kmbl.in kredt.be lnkt.in mpkt.to okcr.in pmny.in uptx.to
  upwrds.in yesbnk.in`,
  // Parcels, shops, food and travel
  `ajioin.in blinkit.to ccdapp.in cshfi.in ecxp.in ekrt.it fyndi.ng ibi.bo
  indmrt.in ir-ctc.in jbo.ng lmgi.in lskt.in mynt.to nobr.kr peasy.in
  shsp.in snpdl.in swig.gy tsky.in xbees.in`,
  // Coaching
  `byju.me edsm.in edsm.me npfs.in testbk.co tstbk.co uncd.me`,
  // Firms that send messages for others
  `1kx.in 1rp.in 9m.io acs4.tc clgd.in cmys.in cplry.com ctml.in db1.in eej.at f49.bz gi9.in gmg.im
  gs.im klr.bz m9m.in mnge.co msg.gd msg.mn nmc.sg nsm.sg owsms.in rml.fm rml.lu rtxt.in shrtsms.in
  smrtlnk.in smsd.in smsp.in tinyx.in tltx.in trkk.in trrk.in viewl.ink vcvi.in vls.bz weurl.co zgz.nu`,
);

/** They show pages of their own. */
const BUSINESS_SITES = hosts(
  'idbi.co.in statebankrewardz.com tataplayrecharge.com tccc-comms.com physicswallah.live docsapp.in vedix.in',
);

export const isUnconfirmedBusiness = ({ domain }) =>
  BUSINESS_SHORTENERS.has(domain) || BUSINESS_SITES.has(domain);
