<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page that tries to remember you</title>
<script src="/report.js"></script>
<h1>A page that tries to remember you</h1>
<script type="module">
  const stores = {
    cookie: [
      () => document.cookie.includes('mark'),
      () => (document.cookie = 'mark=1; max-age=86400'),
    ],
    localStorage: [() => localStorage.mark, () => (localStorage.mark = 1)],
    indexedDB: [
      async () => (await indexedDB.databases()).length,
      () => new Promise((resolve) => (indexedDB.open('mark').onsuccess = resolve)),
    ],
    cache: [() => caches.has('mark'), () => caches.open('mark')],
    serviceWorker: [
      async () => (await navigator.serviceWorker.getRegistrations()).length,
      () => navigator.serviceWorker.register('/parts/worker.js'),
    ],
  };
  // Plain HTTP, as on an iPhone that follows the checklist, has only the first two.
  const usable = Object.entries(stores).slice(0, isSecureContext ? undefined : 2);
  const found = [];
  for (const [name, [read, write]] of usable) {
    if (await read()) found.push(name);
    await write();
  }
  report(`remembers: ${found.join(' ') || 'nothing'}`);
</script>
