<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Vizag Citizen preview</title>
    <style>
      html,
      body,
      #root,
      #phone-screen {
        height: 100%;
        margin: 0;
      }
      #phone-screen {
        display: flex;
        overflow: hidden;
      }
      /* Dragging a photo must pull the screen, as on a phone. */
      img {
        -webkit-user-drag: none;
      }
      #preview-controls {
        display: none;
      }

      /* In a wide window the body is the phone. Its transform keeps modals, which are position: fixed, inside it. */
      @media (min-width: 760px) {
        html {
          display: grid;
          place-content: center;
          padding-right: 240px;
          background: #d9dfdd;
        }
        body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          transform: translateZ(0);
          outline: 6px solid #10211f;
          border-radius: 2px;
        }
        #preview-controls {
          position: absolute;
          top: 0;
          left: calc(100% + 40px);
          width: 200px;
          display: grid;
          gap: 16px;
          font:
            14px system-ui,
            sans-serif;
          color: #10211f;
          overflow-wrap: anywhere;
        }
        #preview-controls h2 {
          margin: 0;
        }
        #preview-controls label {
          display: grid;
          gap: 4px;
          text-transform: capitalize;
        }
        #preview-controls select {
          padding: 8px;
          font: inherit;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
