<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Padak</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Nunito-SemiBold;
        src: url(/assets/assets/fonts/Nunito-SemiBold.ttf);
      }
      @font-face {
        font-family: Nunito-ExtraBold;
        src: url(/assets/assets/fonts/Nunito-ExtraBold.ttf);
      }
      @font-face {
        font-family: Nunito-Black;
        src: url(/assets/assets/fonts/Nunito-Black.ttf);
      }
      @font-face {
        font-family: NotoSansDevanagari-Medium;
        src: url(/assets/assets/fonts/NotoSansDevanagari-Medium.ttf);
      }
      @font-face {
        font-family: NotoSansDevanagari-Bold;
        src: url(/assets/assets/fonts/NotoSansDevanagari-Bold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: #4f46e5;
      }
      #root:empty::after {
        content: 'Bundling the app…';
        margin: auto;
        color: #fff;
        font-family: Nunito-ExtraBold;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/app.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
