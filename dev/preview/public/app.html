<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Ortak</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/app.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true"></div>
    <div class="home-indicator" aria-hidden="true"></div>
    <script src="/settings.js"></script>
    <script>
      // A phone has its fonts offline too, whereas a page loads each one on first use.
      document.fonts.forEach(font => font.load());

      async function showBundleError(script) {
        const response = await fetch(script.src);
        document.getElementById('root').innerText = (await response.json()).message;
      }
    </script>
    <script
      src="/dev/preview/index.bundle?platform=web&dev=false&minify=false&lazy=false"
      onerror="showBundleError(this)"
    ></script>
  </body>
</html>
