<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Madeworth</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }

      #root {
        display: flex;
      }

      /* The app draws its own focus border. */
      input:focus,
      textarea:focus {
        outline: none;
      }

      /* A covered screen keeps its layout, as on a phone. At size 0, a list would mount every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* A phone-width column in any window that is wider than a tablet. */
      @media (min-width: 901px) {
        html {
          background: light-dark(#d6dad2, #050706);
        }

        html body {
          width: 420px;
          margin: 0 auto;
          /* Confines `position: fixed` overlays to the column. */
          contain: layout;
        }
      }

      /* `?insets=phone`. A page cannot set `env()` values, so the padding they give is overridden. */
      [data-insets='phone'] [style*='env(safe-area-inset-top)'] {
        padding: 47px 0 34px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
