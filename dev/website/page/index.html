<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lodos Ofis</title>
    <link rel="icon" href="/website/pictures/poyraz.svg" />
    <link rel="stylesheet" href="/assets/base.css" />
    <link rel="stylesheet" href="/website/website.css" />
    <link rel="stylesheet" href="/website/chat.css" />
    <script type="module" src="/website/storefront.js"></script>
    <script type="module" src="/website/chatWidget.js"></script>
  </head>
  <body>
    <main>
      <div class="row wrap">
        <p class="wordmark grow">Lodos Ofis</p>
        <a id="panel-link" class="button">Sample website · back to the dev panel</a>
      </div>
      <div class="stack">
        <h1>Furniture for the whole working day.</h1>
        <p class="introduction">
          Made in Istanbul, delivered and assembled in five working days. Choose a piece to ask about it.
        </p>
      </div>
      <ul id="products" aria-label="Products"></ul>

      <form id="lead-form" class="card stack" aria-labelledby="lead-title">
        <h2 id="lead-title">Ask for a quote</h2>
        <div class="row wrap">
          <label class="field grow">Name<input name="name" autocomplete="name" maxlength="200" required /></label>
          <label class="field grow">Phone<input name="phone" type="tel" autocomplete="tel" /></label>
          <label class="field grow">Email<input name="email" type="email" autocomplete="email" /></label>
        </div>
        <label class="field">What do you need?<textarea name="message" rows="2" required></textarea></label>
        <div class="row">
          <button class="button primary">Send request</button>
          <p id="lead-result" role="status"></p>
          <p id="lead-error" class="error" role="alert"></p>
        </div>
      </form>
    </main>

    <aside class="card" aria-labelledby="chat-title">
      <div class="row padded chat-header">
        <div class="grow">
          <h2 id="chat-title">Chat with us</h2>
          <p id="chat-status" class="supporting" role="status"></p>
        </div>
        <button id="handoff" class="button" hidden>Talk to a person</button>
        <button id="new-chat" class="button" hidden>New chat</button>
      </div>
      <div id="messages" role="log" aria-label="Messages" tabindex="0"></div>
      <form id="composer" class="stack padded">
        <div id="chat-start" class="stack">
          <div id="suggestions" class="row wrap">
            <button type="button" class="button">Show me a task chair</button>
            <button type="button" class="button">Do you deliver?</button>
            <button type="button" class="button">I need a quote</button>
          </div>
          <div class="row">
            <label class="field grow">Your name<input name="visitorName" value="Nora Lind" maxlength="200" /></label>
            <label class="field grow"
              >Department<select name="departmentId">
                <option value="sales">Sales</option>
                <option value="support">Support</option>
              </select></label
            >
          </div>
        </div>
        <p id="chat-error" class="error" role="alert"></p>
        <div class="row">
          <input id="file-input" type="file" hidden />
          <button id="attach" type="button" class="button round" aria-label="Attach a file">
            <svg class="icon" aria-hidden="true"><use href="/assets/icons.svg#add" /></svg>
          </button>
          <input name="body" class="grow" aria-label="Message" placeholder="Write a message" autocomplete="off" />
          <button class="button round primary" aria-label="Send">
            <svg class="icon" aria-hidden="true"><use href="/assets/icons.svg#send" /></svg>
          </button>
        </div>
      </form>
    </aside>
  </body>
</html>
