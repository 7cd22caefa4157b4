// Addresses of our own writing. They are text for the engine: nothing ever opens one.

const lines = (text) => text.trim().split(/\s+/);

/** The kinds of honest link that people in India get by message, and that the training data lacks. */
export const HONEST_LINKS = lines(`
  example.org results.example.org:8443/sem4 http://example.net/notes portal.example.org/login
  ಕನ್ನಡಪುಸ್ತಕ.ಭಾರತ தமிழ்நூல்.இந்தியா किताबघर.भारत తెలుగుకథ.భారత్ bücherstube.de почта.рф
  rzp.io/rzp/Qk3d8Za pages.razorpay.com/pl_Nx82hsKd0/view razorpay.me/@kaveristores
  p.paytm.me/xCTH/k29dh3 securegw.paytm.in/theia/processTransaction?orderid=88213
  mercury-t2.phonepe.com/transact/pg?token=ZGVtbw secure.payu.in/_payment
  payments.cashfree.com/links/k7d92ha secure.ccavenue.com/transaction/transaction.do
  pgi.billdesk.com/pgidsk/PGIMerchantPayment www.instamojo.com/@kaveristores
  www.delhivery.com/track/package/1490812345678 www.bluedart.com/tracking?awb=81234567890
  shiprocket.co/tracking/SRSP1234567 kaveristores.shiprocket.co/tracking/order/1042
  ekartlogistics.com/shipmenttrack/FMPP1234567890 www.dtdc.in/tracking.asp
  www.indiapost.gov.in/_layouts/15/dop.portal.tracking/trackconsignment.aspx
  tracker.shadowfax.in/#/awb/SF123456789 www.xpressbees.com/shipment/tracking?awbNo=1412345
  netbanking.hdfcbank.com/netbanking/ retail.onlinesbi.sbi/retail/login.htm
  infinity.icicibank.com/corp/AuthenticationController?FORMSGROUP_ID__=AuthenticationFG
  netbanking.smalltowncoop.bank.in/login/verify-otp myaadhaar.uidai.gov.in/verifyAadhaar
  echallan.parivahan.gov.in/index/accused-challan www.irctc.co.in/nget/train-search
  accounts.google.com/v3/signin/identifier?continue=https%3A%2F%2Fmail.google.com%2Fmail%2F
  login.microsoftonline.com/common/oauth2/v2.0/authorize?client_id=4765 github.com/login
  www.amazon.in/ap/signin?openid.return_to=https%3A%2F%2Fwww.amazon.in%2F amzn.in/d/3kD9aXz
  dl.flipkart.com/s/Ab3dKuuuuN www.meesho.com/s/p/4hd8k2 youtu.be/aB3dE5fG7hI
  www.amazon.com.be/ signin.ebay.it/ws/eBayISAPI.dll www.google.co.jp/search?q=kyc+update
  kaverisilks.in/products/mysore-crepe-saree annapoornasweets.com/menu
  stjosephsschool.edu.in/fees drmeenaclinic.in/appointments chennaibookfair.org/stalls
  forms.gle/aB3dE5fG7hI9kL1m8 docs.google.com/forms/d/e/1FAIpQLSd3k/viewform wa.me/919800000000
  meet.google.com/abc-defg-hij us02web.zoom.us/j/81234567890?pwd=aB3dE5 maps.app.goo.gl/aB3dE5fG7
  priya-kumar.github.io/resume/ sites.google.com/view/kaveri-music-school http://192.168.1.1/login
  kodak.com axios.com sbs.com.au pineapple-farm.in taxis-mysuru.in
  startups-weekly.com public-library.org bharatpetroleum.in best-bank-in-pune.org
`);

/** Invented scams, each with the brand that its reason must name. */
export const BRAND_SCAMS = [
  ['sbi-pan-link.in/update', 'State Bank of India'],
  ['sbirewardpoints.top', 'State Bank of India'],
  ['onlinesbi.sbi.retail-desk.net', 'State Bank of India'],
  ['www-sbi-co-in.kalpit.net', 'State Bank of India'],
  ['hdfcbank.kalpit.net', 'HDFC Bank'],
  ['hdfcbnak.com', 'HDFC Bank'],
  ['hdfcbank.co', 'HDFC Bank'],
  ['hdfc-card-limit.in', 'HDFC Bank'],
  ['1cicibank.com', 'ICICI Bank'],
  ['lcicibank.com', 'ICICI Bank'],
  ['axis-kyc.in', 'Axis Bank'],
  ['axis-bank-points.in', 'Axis Bank'],
  ['kotak-netbanking.in', 'Kotak Mahindra Bank'],
  ['paytrn.com', 'Paytm'],
  ['payytm.in', 'Paytm'],
  ['pаytm.com', 'Paytm'],
  ['páytm.com', 'Paytm'],
  ['phonepe-cashback.in', 'PhonePe'],
  ['phonpe-reward.in', 'PhonePe'],
  ['india-post-redelivery.top', 'India Post'],
  ['indiapost-gov.in', 'India Post'],
  ['echallan-pay.in', 'Parivahan'],
  ['jio-free-recharge.in', 'Jio'],
  ['airtel5g-offer.in', 'Airtel'],
  ['flipkert-sale.shop', 'Flipkart'],
  ['arnazon.in', 'Amazon'],
  ['amazon.in.prize-desk.net', 'Amazon'],
  ['g00gle.com', 'Google'],
  ['аррӏе.com', 'Apple'],
  ['apple-id-unlock.net', 'Apple'],
  ['rnicrosoft.com', 'Microsoft'],
  ['paypa1.com', 'PayPal'],
  ['whatsapp-verify.weebly.com', 'WhatsApp'],
  ['irctc-refund.netlify.app', 'IRCTC'],
  ['https://netflix.com@kalpit.net/', 'Netflix'],
  ['http://203.0.113.50/hdfc/kyc', 'HDFC Bank'],
];

/** Invented scams that name no brand in their host. */
export const OTHER_SCAMS = lines(`
  kyc-update-online.in bijli-bill-update.in electricity-bill-update.com free-recharge-offer.in
  pan-kyc-verify.com lucky-draw-winner.in kbc-lottery-winner.com reward-points-redeem.in
  traffic-challan-pay.com parcel-redelivery.in scholarship-gov-in.org pm-yojana.gov.in.kalpit.net
  free-laptop-yojana.in kalpit.net/Wedding-Invitation.apk kalpit.net/bill.pdf.exe
  https://mybank.com@kalpit.net/ sites.google.com/view/paytm-cashback-claim bit.ly/sbi-kyc
  github.com/kalpit/app/releases/download/v1/SBI-Rewards.apk
  www.irctc.co.in/out?to=https%3A%2F%2Fsbi-pan-link.in%2F
`);
