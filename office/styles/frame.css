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
.top nav a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  outline-color: #ffffff;
  font-weight: 700;
  text-decoration: none;
}
.top nav a:hover {
  background: rgb(255 255 255 / 14%);
}
.top nav a.active {
  color: var(--navy);
  background: #ffffff;
}
@media (max-width: 64rem) {
  .top {
    justify-content: space-between;
    gap: 0;
  }
  .top nav {
    order: 1;
    width: 100%;
  }
  .top nav a {
    padding: 0 10px;
  }
}
@media (max-width: 36rem) {
  .brand {
    font-size: 0.95rem;
  }
  .top nav {
    font-size: 0.875rem;
  }
  .top > button.plain {
    padding-inline: 4px;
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
  justify-content: space-between;
  gap: 12px 24px;
  min-height: 44px;
}
.page-title > .actions {
  column-gap: 20px;
}
.doorstep {
  width: min(28rem, 100%);
  margin: 32px auto;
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
