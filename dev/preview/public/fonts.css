@font-face {
  font-family: Inter-Regular;
  font-weight: 100 900;
  src: url(/fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter-Medium;
  font-weight: 100 900;
  src: url(/fonts/Inter-Medium.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  font-weight: 100 900;
  src: url(/fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: Inter-Bold;
  font-weight: 100 900;
  src: url(/fonts/Inter-Bold.ttf);
}
@font-face {
  font-family: Inter-ExtraBold;
  font-weight: 100 900;
  src: url(/fonts/Inter-ExtraBold.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(/fonts/MaterialDesignIcons.ttf);
}
