:root {
  color-scheme: light dark;
  --gradient: linear-gradient(135deg, #ffb6c1, #e6e6fa 55%, #b5f2c4);
  --background: #f8f9ff;
  --surface: #ffffff;
  --paper: #fffdf7;
  --outline: #e4e9f2;
  --text: #2e3a59;
  --text-secondary: #5b6580;
  --accent: #b8235f;
  --accent-container: #ffe8ee;
  --note-container: #ecebfc;
  --success: #166534;
  --success-container: #dcfce7;
  --shadow: 0 2px 14px rgb(46 58 89 / 9%);
  --serif: Fraunces, 'Iowan Old Style', Charter, 'Bitstream Charter', Georgia, serif;
  --sans: Nunito, ui-rounded, system-ui, sans-serif;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --gradient: linear-gradient(135deg, #55284a, #2b2a58 55%, #17433c);
    --background: #14172a;
    --surface: #20253f;
    --paper: #26242e;
    --outline: #353c5e;
    --text: #eef0fa;
    --text-secondary: #b0b8d2;
    --accent: #ffa9c6;
    --accent-container: #4a2339;
    --note-container: #2b2a58;
    --success: #9be8b7;
    --success-container: #1a3f31;
    --shadow: none;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
html {
  scroll-padding-top: 76px;
}
body {
  font: 16px/1.5 var(--sans);
  color: var(--text);
  background: var(--background);
  overflow-wrap: break-word;
}
main {
  max-width: 1120px;
  margin: auto;
  padding: 0 16px 80px;
}
h1,
h2,
h3,
h4 {
  font-family: var(--serif);
  font-weight: 600;
  line-height: 1.2;
}
h1 {
  margin-bottom: 8px;
  font-size: clamp(40px, 9vw, 76px);
}
h2 {
  margin: 64px 0 24px;
  font-size: 38px;
  text-align: center;
}
a {
  color: inherit;
}
img,
video {
  display: block;
  width: 100%;
}

header,
footer {
  padding: 64px 16px;
  text-align: center;
  background: var(--gradient);
}
footer p + p {
  margin-top: 8px;
  font-size: 14px;
}
.portrait {
  width: 168px;
  height: 168px;
  margin: 0 auto 20px;
  object-fit: cover;
  border: 6px solid var(--surface);
  border-radius: 50%;
  box-shadow: var(--shadow);
}
.keepsake {
  font: italic 21px/1.4 var(--serif);
}
.detail {
  display: block;
  font-size: 14px;
  color: var(--text-secondary);
}
.empty {
  text-align: center;
  color: var(--text-secondary);
}
.heart {
  color: var(--accent);
}
.badge {
  padding: 3px 10px;
  font: 700 12px/1.5 var(--sans);
  white-space: nowrap;
  color: var(--accent);
  background: var(--accent-container);
  border-radius: 12px;
}
.badge.given {
  color: var(--success);
  background: var(--success-container);
}

nav {
  display: flex;
  align-items: center;
  gap: 6px;
}
nav a {
  padding: 10px 16px;
  text-decoration: none;
  white-space: nowrap;
  border-radius: 22px;
}
nav a:hover {
  color: var(--accent);
  background: var(--accent-container);
}
.sections {
  position: sticky;
  top: 0;
  z-index: 1;
  justify-content: safe center;
  padding: 8px;
  overflow-x: auto;
  font-weight: 700;
  background: var(--surface);
  box-shadow: var(--shadow);
}
.months {
  flex-wrap: wrap;
  max-width: 820px;
  margin: 8px auto 0;
  font-size: 14px;
}
.months b {
  margin-right: 8px;
  font: 600 20px var(--serif);
}
.months a:not(:hover) {
  background: var(--surface);
  box-shadow: var(--shadow);
}
@media (max-width: 600px) {
  .sections {
    position: static;
    flex-wrap: wrap;
  }
  .months b {
    width: 100%;
  }
}

.group-title {
  display: flex;
  align-items: center;
  gap: 16px;
  margin: 48px 0 16px;
  font-size: 26px;
}
.group-title::after {
  content: '';
  flex: 1;
  border-top: 1px solid var(--outline);
}
.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  gap: 20px;
}
.card {
  overflow: hidden;
  background: var(--surface);
  border-radius: 20px;
  box-shadow: var(--shadow);
  break-inside: avoid;
}
.story,
.comments span {
  white-space: pre-wrap;
}

/* The browser skips the layout of off-screen cards, which keeps a large album responsive. */
.memory {
  content-visibility: auto;
  contain-intrinsic-size: auto 460px;
}
.memory:target {
  outline: 3px solid var(--accent);
}
.memory .text {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 16px 20px 20px;
}
.memory h4 {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 8px;
  font-size: 19px;
}
.note {
  display: grid;
  background: var(--note-container);
}
.note .text {
  grid-template-rows: auto 1fr;
}
.note .story {
  align-self: center;
  padding: 16px 0;
  font: italic 22px/1.4 var(--serif);
}
.comments {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  margin-top: 4px;
  padding: 12px 0 0;
  font-size: 14px;
  list-style: none;
  border-top: 1px solid var(--outline);
}

.media {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;
}
.media > * {
  flex: 1 1 30%;
  min-width: 0;
  height: 115px;
}
.media > :first-child {
  flex-basis: 100%;
  height: 223px;
}
.media > video {
  flex-basis: 100%;
  height: 223px;
  background: black;
}
.media > :only-child {
  height: 340px;
}
.media img,
.tiles img {
  height: 100%;
  object-fit: cover;
}
.missing {
  display: grid;
  place-items: center;
  padding: 8px;
  font-size: 14px;
  text-align: center;
  background: var(--outline);
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(140px, 1fr));
  gap: 8px;
}
.tiles a {
  display: flex;
  align-items: center;
  justify-content: center;
  aspect-ratio: 1;
  overflow: hidden;
  text-align: center;
  text-decoration: none;
  background: var(--note-container);
  border-radius: 12px;
}

.answer {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 14px;
  padding: 32px 28px;
  text-align: center;
  background: var(--paper);
}
.answer h3 {
  font-size: 22px;
}
.answer .story {
  font: italic 18px/1.5 var(--serif);
}
.answer figure {
  margin: 6px 0;
  padding: 10px 10px 28px;
  background: white;
  box-shadow: var(--shadow);
  rotate: 1.5deg;
}
.answer:nth-child(even) figure {
  rotate: -1.5deg;
}
.answer img {
  aspect-ratio: 4 / 3;
  object-fit: cover;
}
.section-name {
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 2px;
  text-transform: uppercase;
  color: var(--accent);
}

.table {
  max-width: 800px;
  margin: auto;
  padding: 8px 20px;
  overflow-x: auto;
  break-inside: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 12px 8px;
  text-align: left;
}
th {
  font-size: 14px;
  color: var(--text-secondary);
}
td {
  border-top: 1px solid var(--outline);
}

/* A month with one memory shows it as a spread. */
@media (min-width: 700px) {
  .memory:only-child {
    display: grid;
    grid-auto-flow: column;
    grid-auto-columns: minmax(0, 1fr);
    align-items: center;
  }
  .memory:only-child .text {
    gap: 14px;
    padding: 32px 48px;
  }
  .memory:only-child .story {
    font: italic 24px/1.4 var(--serif);
  }
}

@media print {
  nav {
    display: none;
  }
  .memory {
    content-visibility: visible;
  }
}
