<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Ortak preview</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/frame.css" />
  </head>
  <body>
    <iframe
      id="phone"
      title="Ortak"
      src="/app.html"
      allow="camera; microphone; geolocation; clipboard-write"
    ></iframe>
    <aside>
      <header>
        <img src="/logo.svg" alt="" width="40" height="40" />
        <h1>Ortak preview</h1>
      </header>
      <p class="controls">
        <label
          >Theme
          <select id="theme">
            <option value="light dark">System</option>
            <option value="light">Light</option>
            <option value="dark">Dark</option>
          </select>
        </label>
        <label
          >Width
          <select id="width">
            <option>360</option>
            <option selected>390</option>
            <option>430</option>
          </select>
        </label>
      </p>
      <p id="api-error" role="alert" hidden>
        The API does not answer. See the output of npm run dev.
      </p>
      <h2>Sent codes</h2>
      <ul id="codes" data-empty-text="Ask for a code in the app, and it appears here."></ul>
      <h2>Demo logins</h2>
      <p>
        Select a member to sign in at once, or type their number or address in the app. For two
        members at a time, open this page in a private window too.
      </p>
      <ul id="logins"></ul>
    </aside>
    <template id="code-template">
      <li class="code"><span data-field="recipient"></span><strong data-field="code"></strong></li>
    </template>
    <template id="login-template">
      <li>
        <button type="button">
          <strong data-field="name"></strong>
          <span data-field="description"></span>
          <span data-field="contact"></span>
        </button>
      </li>
    </template>
    <script src="/settings.js"></script>
    <script type="module" src="/frame.js"></script>
  </body>
</html>
