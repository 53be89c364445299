<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="A garage that works with no signal, with workshops, towing and fellow drivers in Georgia."
    />
    <title>Garage Roadside</title>
    <style>
      @font-face {
        font-family: Inter;
        font-weight: 100 900;
        font-display: swap;
        src: url(/vendor/inter-latin-wght-normal.woff2);
        unicode-range: U+0-FF, U+2000-206F, U+20AC, U+2212;
      }
      @font-face {
        font-family: Inter;
        font-weight: 100 900;
        font-display: swap;
        src: url(/vendor/inter-cyrillic-wght-normal.woff2);
        unicode-range: U+400-45F, U+2116;
      }
      @font-face {
        font-family: 'Noto Sans Georgian';
        font-weight: 100 900;
        font-display: swap;
        src: url(/vendor/noto-sans-georgian-georgian-wght-normal.woff2);
        unicode-range: U+10A0-10FF, U+1C90-1CBF, U+20BE;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#f2f5f7, #0a1216);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Garage Roadside needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
