/** Tells the fixture server, and whoever holds the phone, what the page managed to do. */
window.report = (what) => {
  const line = document.createElement('p');
  line.textContent = `Page says: ${what}`;
  document.body.append(line);
  return fetch(`/report?${new URLSearchParams({ what })}`);
};
