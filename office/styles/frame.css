/* The header, the page and the dock at the bottom edge. */
#root {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}
/* Keeps the keyboard's focus out from under the alerts and the dock. */
main :is(a, button, input) {
  scroll-margin: 72px 0 160px;
}
.top {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 28px;
  min-height: 60px;
  padding: 8px var(--gutter);
  color: #ffffff;
  background: var(--header);
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  font-size: 1.1rem;
  font-weight: 800;
  text-decoration: none;
}
/* A station on a stretch of line. */
.brand::before {
  content: '';
  flex: none;
  width: 40px;
  height: 22px;
  background:
    radial-gradient(circle, var(--header) 5px, #ffffff 5.5px 10.5px, transparent 11px),
    linear-gradient(#ffffff, #ffffff) center / 100% 6px no-repeat;
}
.top nav {
  display: flex;
  flex: 1 1 auto;
  flex-wrap: wrap;
  gap: 2px;
}
.top nav > a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 clamp(10px, 1.1vw, 16px);
  border-radius: 22px;
  outline-color: #ffffff;
  font-weight: 700;
  text-decoration: none;
}
.top nav > a:hover {
  background: rgb(255 255 255 / 14%);
}
.top nav > a.active {
  color: var(--navy);
  background: #ffffff;
}
.top .menu {
  margin-left: auto;
}
@media (width < 70rem) {
  .top a.brand {
    display: none;
  }
}
/* On a phone the header is one row, and the menu takes the views that do not fit. */
@media (width < 50rem) {
  .top {
    min-height: 0;
    padding-block: 4px;
  }
  .top nav {
    font-size: 0.9375rem;
  }
  .top nav > a.second {
    display: none;
  }
}
@media (width >= 50rem) {
  .top .menu a.second {
    display: none;
  }
}

main {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 20px;
  width: 100%;
  padding: 20px var(--gutter) 40px;
}
main.narrow {
  max-width: 64rem;
  margin-inline: auto;
}
.page-title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;
  min-height: 44px;
}
.page-title > h1 {
  margin-right: auto;
}
.signed-out {
  width: min(28rem, 100%);
  margin: 32px auto;
}
@media (width < 40rem) {
  main {
    gap: 12px;
    padding-top: 8px;
  }
  h1 {
    font-size: 1.3rem;
  }
  .page-title {
    gap: 4px 8px;
  }
  .page-title > .actions {
    column-gap: 6px;
    font-size: 0.875rem;
  }
  .page-title > .actions :is(button, .button):not(.icon) {
    padding-inline: 10px;
  }
}

.alerts,
.dock {
  position: sticky;
  z-index: 3;
}
.alerts {
  top: 0;
}
.dock {
  bottom: 0;
}
:is(.alerts, .dock) > .notice {
  padding: 8px var(--gutter);
  border-radius: 0;
}

@media print {
  :root {
    color-scheme: light;
  }
  #root {
    display: block;
    min-height: 0;
  }
  main {
    padding: 0;
  }
  .top,
  .alerts,
  .dock,
  .no-print {
    display: none !important;
  }
}
