@font-face {
  font-family: 'BricolageGrotesque-ExtraBold';
  src: url('../../src/assets/fonts/BricolageGrotesque-ExtraBold.ttf');
}
@font-face {
  font-family: 'BricolageGrotesque-Bold';
  src: url('../../src/assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: 'Figtree-Bold';
  src: url('../../src/assets/fonts/Figtree-Bold.ttf');
}
@font-face {
  font-family: 'Figtree-Medium';
  src: url('../../src/assets/fonts/Figtree-Medium.ttf');
}
