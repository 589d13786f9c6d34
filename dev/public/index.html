<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Pare</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        background: light-dark(#e9e7e2, #161616);
      }
      #root {
        display: flex;
        position: relative;
        width: 100%;
        height: 100%;
        overflow: clip;
        user-select: none;
      }
      /* A phone-sized frame in a landscape window with a mouse. */
      @media (pointer: fine) and (orientation: landscape) and (min-width: 700px) {
        #root {
          width: 390px;
          height: min(844px, 100% - 48px);
          border-radius: 28px;
          box-shadow:
            0 0 0 8px #2b2b2b,
            0 24px 60px rgb(0 0 0 / 35%);
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
