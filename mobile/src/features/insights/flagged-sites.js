import { parseAddress } from '@engine';

import { readAll, write } from '@/lib/database';

/** The conditions are those of the index. Links only: a scammer's mailbox must not flag its provider. */
export const RISKY_LINKS = `FROM scans INDEXED BY riskyLinks
  WHERE userId = $userId AND verdict = 'risky' AND type = 'url'`;

/**
 * Whom a Risky link is held against: the site or tenant that it led to. A scam can also pass
 * through or end at a site that everyone uses, which is named only if the link shows no other.
 */
function flaggedSite({ finalUrl, normalizedTarget }, siteOf) {
  const sites = [finalUrl, normalizedTarget]
    .map((link) => link && parseAddress(link))
    .filter(Boolean)
    .map((address) => {
      const { id, isFamiliar, isShortener } = siteOf(address);
      return { isFamiliar, name: isShortener ? address.host + address.path : id };
    });
  return (sites.find((site) => !site.isFamiliar) ?? sites[0])?.name ?? '';
}

/** Fills `site` where a Risky link lacks it. Telling tenants apart takes the model's lists. */
export async function nameFlaggedSites(userId) {
  const scans = await readAll(
    `SELECT id, finalUrl, normalizedTarget ${RISKY_LINKS} AND site IS NULL`,
    { $userId: userId },
  );
  if (scans.length === 0) return;
  const { siteOf } = await import('@/late-chunk');
  const sites = Object.fromEntries(scans.map((scan) => [scan.id, flaggedSite(scan, siteOf)]));
  await write(
    'UPDATE scans SET site = named.value FROM json_each(?) AS named WHERE scans.id = named.key',
    [JSON.stringify(sites)],
  );
}
