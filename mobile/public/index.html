<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Sigue el plan de comidas que escribió tu nutricionista." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#EFF6E0" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#011627" media="(prefers-color-scheme: dark)" />
    <title>Mi Plan</title>
    <link rel="preload" href="/fonts/Inter400.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="preload" href="/fonts/Inter600.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="preload" href="/fonts/SpaceGrotesk700.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="preload" href="/fonts/ionicons.woff2" as="font" type="font/woff2" crossorigin />
    <style>
      @font-face {
        font-family: Inter400;
        src: url(/fonts/Inter400.woff2);
        font-display: swap;
      }
      @font-face {
        font-family: Inter600;
        src: url(/fonts/Inter600.woff2);
        font-display: swap;
      }
      @font-face {
        font-family: SpaceGrotesk700;
        src: url(/fonts/SpaceGrotesk700.woff2);
        font-display: swap;
      }
      @font-face {
        font-family: ionicons;
        src: url(/fonts/ionicons.woff2);
        font-display: block;
      }
      :root {
        --page: #eff6e0;
        --focus: #28502e;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #011627;
          --focus: #eff6e0;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      html,
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: var(--page);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      .screens,
      .screen {
        display: flex;
        flex-direction: column;
      }
      .screens {
        position: relative;
        flex: 1;
      }
      .screen {
        position: absolute;
        inset: 0;
        contain: strict;
      }
      /* Out of sight and out of the keyboard's reach, but with its layout kept. */
      .screen[aria-hidden='true'] {
        content-visibility: hidden;
        z-index: -1;
      }
      @supports not (content-visibility: hidden) {
        .screen[aria-hidden='true'] {
          visibility: hidden;
        }
      }
      /* A choice need not lay out the alternatives that are far off screen. */
      #meal-options > :nth-child(n + 5) {
        content-visibility: auto;
        contain-intrinsic-height: auto 160px;
      }
      @media (prefers-reduced-motion: no-preference) {
        :root {
          --rise: rise 220ms cubic-bezier(0.33, 1, 0.68, 1);
        }
      }
      @keyframes rise {
        from {
          transform: translateY(var(--rise-by));
        }
      }
      #announcer {
        position: fixed;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
      /* Two rings, so that one shows on any fill. Fields draw their own. */
      [tabindex='0']:focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px var(--page);
      }
      textarea {
        field-sizing: content;
      }
      input:focus,
      textarea:focus,
      [tabindex='-1']:focus {
        outline: none;
      }
      [tabindex='0'] {
        transition: transform 120ms ease-out;
      }
    </style>
  </head>
  <body>
    <noscript>Mi Plan necesita JavaScript para funcionar.</noscript>
    <div id="root"></div>
    <div id="announcer" aria-live="polite"></div>
  </body>
</html>
