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
    windows.net zendesk.com freshdesk.com atlassian.net force.com my.site.com 000webhostapp.com
    glitch.me workers.dev my.canva.site tiiny.site qualtrics.com
  `),
);

/**
 * Hosts whose tenants are told apart by path: how many segments name one tenant, and `only`, where
 * just a part of the host is let out. A `nameless` address says nothing of who is behind it or
 * what it holds (a form, a file, a chat, a payment page), so it cannot be Safe.
 */
const PATH_HOST_GROUPS = [
  { depth: 1, hosts: 'github.com gist.github.com gitlab.com bitbucket.org codeberg.org' },
  { depth: 1, hosts: 'raw.githubusercontent.com huggingface.co medium.com telegra.ph' },
  { depth: 1, hosts: 'storage.googleapis.com storage.cloud.google.com s3.amazonaws.com' },
  { depth: 2, hosts: 'sites.google.com groups.google.com cdn.jsdelivr.net unpkg.com' },
  { depth: 2, hosts: 'sourceforge.net archive.org web.archive.org translate.google.com' },
  {
    depth: 1,
    nameless: true,
    hosts: `forms.gle linktr.ee bio.link heylink.me wa.me t.me telegram.me chat.whatsapp.com
      api.whatsapp.com paypal.me razorpay.me pages.razorpay.com form.jotform.com sway.office.com
      sway.cloud.microsoft`,
  },
  {
    depth: 5,
    nameless: true,
    hosts: `docs.google.com drive.google.com drive.usercontent.google.com script.google.com
      lookerstudio.google.com firebasestorage.googleapis.com forms.office.com forms.microsoft.com
      forms.cloud.microsoft customervoice.microsoft.com onedrive.live.com 1drv.ms forms.zohopublic.in
      forms.zohopublic.com cdn.discordapp.com ipfs.io tally.so rzp.io payments.cashfree.com
      p.paytm.me acrobat.adobe.com express.adobe.com new.express.adobe.com indd.adobe.com`,
  },
  { depth: 4, nameless: true, only: /^\/(?:s|sh|scl|t|l)\//, hosts: 'dropbox.com' },
  { depth: 3, nameless: true, only: /^\/design\//, hosts: 'canva.com' },
  { depth: 3, nameless: true, only: /^\/(?:paypalme|invoice|ncp)\//, hosts: 'paypal.com' },
  { depth: 3, nameless: true, only: /^\/(?:clouddrive|photos\/share)\//, hosts: 'amazon.com' },
];

export const PATH_HOSTS = new Map(
  PATH_HOST_GROUPS.flatMap(({ hosts, ...rule }) => names(hosts).map((host) => [host, rule])),
);
