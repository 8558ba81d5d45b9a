@font-face { font-family: Manrope-Medium; src: url('../../src/assets/fonts/Manrope-Medium.ttf'); }
@font-face { font-family: Manrope-SemiBold; src: url('../../src/assets/fonts/Manrope-SemiBold.ttf'); }
@font-face { font-family: Manrope-ExtraBold; src: url('../../src/assets/fonts/Manrope-ExtraBold.ttf'); }
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root { color-scheme: dark; }
body { display: flex; height: 100dvh; margin: 0; background: #05040b; color: #d3cdea; font: 14px/1.45 Manrope-Medium, sans-serif; }
strong, h2 { color: #f0ecff; font-family: Manrope-ExtraBold, sans-serif; font-weight: normal; }

/* The phone. Its text inputs grow with their text and its lists have no scroll bars, as on a real one. */
#phone { position: relative; flex: 1; min-width: 0; overflow: clip; background: #120f20; }
#phone * { scrollbar-width: none; }
#app { display: flex; flex-direction: column; height: 100%; }
#app textarea { field-sizing: content; }

/* What the phone's system draws. */
.system-scrim { position: absolute; inset: 0; display: grid; place-items: center; background: #000a; }
.system-dialog { display: grid; gap: 14px; width: 240px; padding: 20px; border-radius: 20px; background: #2b2b31; text-align: center; }
.system-dialog p { margin: 0; }
.system-dialog .buttons { display: flex; gap: 8px; }
.system-dialog :is(button, input) { flex: 1; min-height: 44px; padding: 0 10px; border: 0; border-radius: 12px; background: #45454d; color: #fff; font: inherit; }
.notification { position: absolute; inset: 8px 8px auto; display: flex; border-radius: 18px; background: #3a3a42; }
.notification button { padding: 12px 16px; border: 0; background: none; color: #fff; font: inherit; text-align: left; }
.notification button:first-child { flex: 1; }
.notification strong { display: block; }

/* The dev panel: a small tab on a narrow window, and a column beside the phone on a wide one. */
#panel summary { position: fixed; z-index: 2; top: 0; left: 50%; padding: 0 10px; translate: -50%; border-radius: 0 0 8px 8px; background: #2a2344; font-size: 10px; list-style: none; cursor: pointer; }
.tools { position: fixed; z-index: 1; inset: 0; overflow: auto; padding: 28px 20px; background: #05040b; }
.tools h2 { margin: 20px 0 6px; font-size: 12px; letter-spacing: 0.9px; text-transform: uppercase; }
.tools p { margin: 6px 0; color: #a79fc6; }
.tools ul { display: grid; gap: 6px; margin: 0; padding: 0; }
.tools li { display: flex; align-items: center; justify-content: space-between; gap: 10px; padding: 8px 12px; border-radius: 12px; background: #1c1730; }
.tools li span { overflow-wrap: anywhere; }
.tools small { display: block; color: #a79fc6; }
.tools :is(code, a) { color: #9ff0dc; user-select: all; }

@media (min-width: 900px) {
  body { align-items: center; justify-content: center; gap: 40px; }
  #phone { flex: none; width: 390px; height: min(844px, 96dvh); border-radius: 36px; }
  .tools { position: static; width: 400px; height: min(844px, 96dvh); padding: 0; }
}
