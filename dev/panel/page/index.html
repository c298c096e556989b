<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Ahize dev panel</title>
    <link rel="icon" href="/assets/mark.svg" />
    <link rel="stylesheet" href="/assets/palette.css" />
    <link rel="stylesheet" href="/assets/base.css" />
    <link rel="stylesheet" href="/panel.css" />
    <script type="module" src="/main.js"></script>
  </head>
  <body>
    <header>
      <p class="row supporting"><img src="/assets/mark.svg" alt="" width="22" height="22" />Ahize dev panel</p>
      <div class="row wrap">
        <div class="grow heading">
          <h1 id="company-name">Loading…</h1>
          <p class="supporting">
            Be the company’s admin, its callers and its website visitors. Everything stays on this computer.
          </p>
        </div>
        <a id="website-link" class="button primary" target="_blank"
          ><svg class="icon" aria-hidden="true"><use href="/assets/icons.svg#open" /></svg>Open the website</a
        >
      </div>
      <p id="page-error" class="error" role="alert"></p>
    </header>

    <main hidden>
      <section class="stack" aria-labelledby="people-title">
        <div>
          <h2 id="people-title">People</h2>
          <p class="supporting">
            Each window is a separate phone. Opening a person again, or simulating them, unlinks their previous one.
          </p>
        </div>
        <ul id="people" class="card list"></ul>
        <p id="people-error" class="error" role="alert"></p>
      </section>

      <section class="stack" aria-labelledby="call-title">
        <div>
          <h2 id="call-title">Call in</h2>
          <p class="supporting">A department rings its available members one after another.</p>
        </div>
        <form id="call-form" class="card padded stack">
          <div id="callers" class="row wrap" role="group" aria-label="Sample callers"></div>
          <div class="row">
            <label class="field grow"
              >From<input name="from" class="mono" type="tel" placeholder="Withheld" autocomplete="off"
            /></label>
            <label class="field grow">To<select name="to"></select></label>
          </div>
          <button class="button primary">Call</button>
          <p id="call-error" class="error" role="alert"></p>
        </form>
        <ul id="calls" class="card list" aria-label="Recent calls"></ul>
        <p class="supporting">Numbers dialled in the app answer after a second, except these:</p>
        <ul id="failing-numbers" class="card padded supporting"></ul>
      </section>

      <section class="stack" aria-labelledby="switches-title">
        <div>
          <h2 id="switches-title">Switches</h2>
          <p class="supporting">Take an outside system away and watch the app recover.</p>
        </div>
        <div class="card list">
          <label class="row">
            <span class="grow"
              ><strong>Mail add-on</strong><br /><span class="supporting">Shows the Inbox in the app</span></span
            >
            <input id="mail-switch" type="checkbox" role="switch" />
          </label>
          <ul id="failures" class="list"></ul>
          <label class="row">
            <strong class="grow">Call summaries</strong>
            <select id="analysis-fault">
              <option value="none">Succeed</option>
              <option value="rate_limited">Are rate limited</option>
              <option value="server_error">Get a server error</option>
              <option value="bad_reply">Get a malformed reply</option>
              <option value="timeout">Time out</option>
            </select>
          </label>
        </div>
        <p id="switch-error" class="error" role="alert"></p>
      </section>
    </main>

    <dialog id="link-dialog" aria-labelledby="link-title">
      <form method="dialog" class="stack">
        <h2 id="link-title"></h2>
        <img id="link-image" alt="Link QR code" width="300" height="300" />
        <p id="link-code" class="mono"></p>
        <p id="link-expiry" class="supporting"></p>
        <button class="button">Done</button>
      </form>
    </dialog>
  </body>
</html>
