@font-face {
  font-family: Nunito-Regular;
  src: url('../../src/assets/fonts/Nunito-Regular.ttf');
}
@font-face {
  font-family: Nunito-Bold;
  src: url('../../src/assets/fonts/Nunito-Bold.ttf');
}
@font-face {
  font-family: Nunito-ExtraBold;
  src: url('../../src/assets/fonts/Nunito-ExtraBold.ttf');
}
@font-face {
  font-family: Nunito-Black;
  src: url('../../src/assets/fonts/Nunito-Black.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
  color: #fff;
  color-scheme: dark;
  font-family: Nunito-Regular, sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
}

.tab-message {
  margin: auto;
  padding: 24px;
  text-align: center;
}

[data-pad-button] {
  touch-action: manipulation;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

/* A pad is one surface, so capturing its pointer retargets no event. */
[data-pad-button] > * {
  pointer-events: none;
}

[data-pad-button='pressed']:not([aria-disabled='true']) {
  opacity: 0.6;
}
