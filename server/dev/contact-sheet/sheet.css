@font-face {
  font-family: Nunito;
  font-weight: 600;
  src: url('../../../assets/fonts/Nunito-SemiBold.ttf');
}
@font-face {
  font-family: Nunito;
  font-weight: 800;
  src: url('../../../assets/fonts/Nunito-ExtraBold.ttf');
}
@font-face {
  font-family: Devanagari;
  src: url('../../../assets/fonts/NotoSansDevanagari-Medium.ttf');
}

body {
  display: grid;
  grid-template-columns: repeat(5, 288px);
  align-items: start;
  gap: 12px;
  width: max-content;
  margin: 0;
  padding: 12px;
  background: #f0f4ff;
  color: #1e1b4b;
  font:
    600 15px/21px Nunito,
    Devanagari,
    sans-serif;
}

/* The width of a card on a phone that is 320 points wide. */
article {
  box-sizing: border-box;
  padding: 12px 15px;
  border-radius: 20px;
  background: #fff;
}
h2 {
  margin: 0 0 6px;
  color: #566379;
  font-size: 12px;
}
p {
  margin: 6px 0;
  white-space: pre-wrap;
}
b {
  font-weight: 800;
}
svg {
  display: block;
  max-width: 100%;
  margin: 0 auto;
}
ol {
  display: grid;
  gap: 6px;
  margin: 8px 0;
  padding: 0;
  list-style: none;
}
ol:has(svg) {
  grid-template-columns: 1fr 1fr;
}
li {
  padding: 4px 8px;
  border: 2px solid #e2e8f0;
  border-radius: 12px;
}
li.key {
  border-color: #059669;
}
.solution {
  font-size: 13px;
  line-height: 18px;
}
.mistake {
  color: #92400e;
  font-size: 12px;
  line-height: 16px;
}
