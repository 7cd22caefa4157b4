// Hosts on which strangers publish, beyond the public suffix list and the model's own lists.

const names = (list) => list.trim().split(/\s+/);

/** Each subdomain is somebody else's. */
export const SUBDOMAIN_HOSTS = new Set(
  names(`
    weebly.com weeblysite.com wordpress.com tumblr.com substack.com medium.com godaddysites.com
    mystrikingly.com jimdofree.com jimdosite.com webnode.page site123.me yolasite.com ucoz.com
    squarespace.com hubspotpagebuilder.com hs-sites.com mailchimpsites.com odoo.com zohosites.com
    zohosites.in business.site mini.store myinstamojo.com mydukaan.io dotpe.in gitbook.io
    sourceforge.net neocities.org livejournal.com over-blog.com itch.io gumroad.com teachable.com
    sharepoint.com onmicrosoft.com googleusercontent.com dropboxusercontent.com amazonaws.com
    windows.net azure.com zendesk.com freshdesk.com atlassian.net force.com my.site.com 000webhostapp.com
    glitch.me workers.dev my.canva.site tiiny.site qualtrics.com
  `),
);

/**
 * What a tenant's address can tell. A `named` one (github.com/priya) is judged like any site. A
 * `file` says nothing of who is behind it, so it is never Safe. Nor is an `everyday` form or payment
 * page or a `chat`, and as most of those are honest, the model alone may not call one Risky either.
 */
export const TENANCY = { named: 'named', file: 'file', everyday: 'everyday', chat: 'chat' };
const { named, file, everyday, chat } = TENANCY;

// [kind, path segments that name one tenant, hosts, the paths that are let out if not all are]
// prettier-ignore
const PATH_HOST_GROUPS = [
  [named, 1, 'github.com gist.github.com gitlab.com bitbucket.org codeberg.org huggingface.co'],
  [named, 1, 'raw.githubusercontent.com medium.com telegra.ph geocities.ws'],
  [named, 1, 'storage.googleapis.com storage.cloud.google.com'],
  [named, 2, 'sites.google.com groups.google.com cdn.jsdelivr.net unpkg.com sourceforge.net'],
  [named, 2, 'archive.org web.archive.org'],
  [file, 1, 'linktr.ee bio.link heylink.me msha.ke mez.ink magic.ly mrqz.me pastebin.com'],
  [file, 1, 'form.jotform.com sway.office.com sway.cloud.microsoft'],
  [file, 5, 'script.google.com lookerstudio.google.com firebasestorage.googleapis.com ipfs.io'],
  [file, 5, 'customervoice.microsoft.com cdn.discordapp.com survey.alchemer.com embed.tawk.to'],
  [file, 5, 'acrobat.adobe.com express.adobe.com new.express.adobe.com indd.adobe.com'],
  [file, 2, 'heyzine.com online.fliphtml5.com'],
  [file, 3, 'amazon.com', /^\/(?:clouddrive|photos\/share)\//],
  [chat, 1, 'wa.me api.whatsapp.com chat.whatsapp.com t.me telegram.me telegram.dog m.me'],
  [chat, 1, 'whatsapp.com web.whatsapp.com', /^\/send\/?$/],
  [everyday, 3, 'objects.githubusercontent.com release-assets.githubusercontent.com'],
  [everyday, 5, 'docs.google.com drive.google.com drive.usercontent.google.com forms.gle tally.so'],
  [everyday, 5, 'forms.office.com forms.microsoft.com forms.cloud.microsoft onedrive.live.com'],
  [everyday, 5, '1drv.ms form.typeform.com forms.zohopublic.in forms.zohopublic.com'],
  [everyday, 3, 'paypal.me razorpay.me pages.razorpay.com rzp.io p.paytm.me payments.cashfree.com'],
  [everyday, 4, 'dropbox.com', /^\/(?:s|sh|scl|t|l)\//],
  [everyday, 2, 'canva.com', /^\/design\//],
  [everyday, 3, 'paypal.com', /^\/(?:paypalme|invoice|ncp)\//],
  [everyday, 2, 'razorpay.com', /^\/payment-(?:link|button)\//],
  [everyday, 1, 'instamojo.com', /^\/@/],
];

/** Hosts whose tenants are told apart by path. */
export const PATH_HOSTS = new Map(
  PATH_HOST_GROUPS.flatMap(([kind, depth, hosts, only]) =>
    names(hosts).map((host) => [host, { kind, depth, only }]),
  ),
);
