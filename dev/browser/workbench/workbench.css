@import '../fonts.css';

body {
  margin: 0;
  background: #f1e8df;
  color: #1f1510;
  font: 15px/22px 'Figtree-Medium', sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 28px;
  padding: 8px 24px;
}

h1,
h2,
h3 {
  margin: 10px 0;
  font-family: 'BricolageGrotesque-Bold', sans-serif;
  font-weight: normal;
}

iframe {
  width: 390px;
  height: clamp(568px, 100vh - 150px, 844px);
  border: 6px solid #1f1510;
  border-radius: 32px;
  background: #fff;
}

.switches {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 12px;
  width: 402px;
  font-size: 14px;
}

aside {
  width: 300px;
}

ol {
  padding-left: 20px;
}

article {
  margin-bottom: 10px;
  padding: 4px 16px 14px;
  border-radius: 18px;
  background: #fff;
  overflow-wrap: anywhere;
}

a {
  display: block;
  color: #b04600;
}
