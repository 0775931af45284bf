@font-face {
  font-family: Pretendard-Regular;
  src: url('../../src/assets/fonts/Pretendard-Regular.otf');
}

@font-face {
  font-family: Pretendard-SemiBold;
  src: url('../../src/assets/fonts/Pretendard-SemiBold.otf');
}

@font-face {
  font-family: Pretendard-Bold;
  src: url('../../src/assets/fonts/Pretendard-Bold.otf');
}

html,
body,
#root {
  height: 100%;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no scrollbar gutter and no focus ring on a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A desktop browser has no safe area, so the element that measures it gets a phone's. */
[style*='safe-area-inset-top'] {
  padding-top: 20px !important;
}

@media (min-height: 700px) {
  [style*='safe-area-inset-top'] {
    padding-top: 47px !important;
    padding-bottom: 34px !important;
  }
}
