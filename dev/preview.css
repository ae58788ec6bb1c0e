@font-face {
  font-family: DMSans-Regular;
  src: url('../src/assets/fonts/DMSans-Regular.ttf');
}
@font-face {
  font-family: DMSans-Medium;
  src: url('../src/assets/fonts/DMSans-Medium.ttf');
}
@font-face {
  font-family: DMSans-SemiBold;
  src: url('../src/assets/fonts/DMSans-SemiBold.ttf');
}
@font-face {
  font-family: DMSans-Bold;
  src: url('../src/assets/fonts/DMSans-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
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

/* A phone draws no focus ring on a field, no arrow on a picker and no text selection on a drag. */
input,
select {
  outline: none;
  appearance: none;
}
body {
  user-select: none;
}

.workbench {
  flex: 1;
  display: flex;
  gap: 40px;
  padding: 24px;
  align-items: safe center;
  justify-content: safe center;
  overflow: auto;
  background: #efe6df;
  color: #1a1208;
  font: 14px DMSans-Regular;
}
.workbench iframe {
  flex: none;
  border: 8px solid #1a1208;
  border-radius: 32px;
  background: #fff;
}
.workbench aside {
  flex: none;
  display: grid;
  gap: 10px;
  width: 280px;
}
.workbench h1 {
  margin: 0;
  font: 20px DMSans-Bold;
}
.workbench label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.workbench input,
.workbench select {
  appearance: auto;
  accent-color: #7a6360;
  max-width: 150px;
  font: inherit;
}
.workbench pre {
  margin: 0;
  max-height: 160px;
  overflow: auto;
  white-space: pre-wrap;
  font: inherit;
}

/* Gesture Handler wraps its child in display: contents, which offsets the zoom's centre. */
[data-testid='teaching-stage'] > div:first-child {
  display: flex !important;
  flex: 1;
}
