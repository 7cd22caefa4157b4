<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Garden club members</title>
<h1>Garden club members</h1>
<p>
  <a
    id="google"
    href="https://accounts.google.com/o/oauth2/v2/auth?client_id=7&response_type=code&redirect_uri=https://garden.example/back"
    >Sign in with Google</a
  >
</p>
<p>
  <a
    id="app"
    href="intent://members#Intent;scheme=garden-app;package=example.garden;S.browser_fallback_url=https%3A%2F%2Fgarden.example%2Fjourneys%2Fthanks.html;end"
    >Open in our app</a
  >
</p>
