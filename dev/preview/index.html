<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Padak preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 32px;
        justify-content: center;
        margin: 16px;
        background: #dfe3f0;
        color: #1e1b4b;
        font:
          15px/1.5 system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 8px solid #1e1b4b;
        border-radius: 24px;
        box-shadow: 0 12px 40px #1e1b4b33;
      }
      aside {
        width: 280px;
      }
      section,
      #schedule {
        display: grid;
        gap: 8px;
      }
      section {
        margin-bottom: 12px;
        padding: 16px;
        border-radius: 20px;
        background: #fff;
      }
      h1 {
        font-size: 20px;
      }
      h2 {
        margin: 0;
        color: #566379;
        font-size: 12px;
        letter-spacing: 0.06em;
        text-transform: uppercase;
      }
      #code {
        font:
          700 32px ui-monospace,
          monospace;
        letter-spacing: 0.15em;
        user-select: all;
      }
      button,
      select {
        padding: 10px 14px;
        border: 0;
        border-radius: 20px;
        background: #eef2ff;
        color: #4338ca;
        font: inherit;
        font-weight: 600;
        cursor: pointer;
      }
      #demo {
        background: #4f46e5;
        color: #fff;
      }
    </style>
  </head>
  <body>
    <iframe id="phone" title="Padak"></iframe>
    <aside>
      <h1>Padak preview</h1>
      <section>
        <h2>Last emailed code</h2>
        <output id="code"></output>
        <span id="code-note"></span>
        <button id="demo">Open the demo account</button>
      </section>
      <section>
        <h2>Faults</h2>
        <label><input type="checkbox" name="offline" /> Airplane mode</label>
        <label
          ><input type="checkbox" name="refuseNotifications" /> Refuse
          notifications</label
        >
        <label
          ><input type="checkbox" name="cancelGoogle" /> Cancel Google
          sign-in</label
        >
        <select id="model-fault" aria-label="Model fault">
          <option value="none">Model works</option>
          <option value="slow">Model is slow</option>
          <option value="timeout">Model times out</option>
          <option value="unavailable">Model is unavailable</option>
        </select>
      </section>
      <section>
        <h2>Scheduled notifications</h2>
        <div id="schedule"></div>
      </section>
      <section>
        <h2>Share sheet</h2>
        <div id="shared-text"></div>
      </section>
      <section>
        <h2>Phone</h2>
        <button id="restart">Restart the app</button>
        <button id="reinstall">Reinstall the app</button>
      </section>
    </aside>
    <script src="/dev/preview/panel.bundle?platform=web&dev=false&minify=false"></script>
  </body>
</html>
