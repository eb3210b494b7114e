.crew-title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
  min-height: 46px;
  border-bottom: 2px solid var(--text);
}
.people ul {
  padding: 0;
  list-style: none;
}
.people > p,
.people li {
  padding: 8px 0;
  border-bottom: 1px solid var(--rule);
}
.people li {
  display: grid;
  grid-template-columns: minmax(0, 3fr) 9rem minmax(0, 4fr) 31.5rem;
  align-items: center;
  gap: 6px 16px;
}
.people .actions > .plain {
  padding-inline: 8px;
  font-size: 0.875rem;
  text-decoration: underline;
  text-underline-offset: 3px;
}
.people li > [role='group'] {
  column-gap: 4px;
}

@media (width < 72rem) {
  .people li {
    grid-template-columns: minmax(0, 1fr) auto;
    gap: 2px 8px;
  }
  .people li > :nth-child(n + 3) {
    grid-column: 1 / -1;
  }
  .people li > .actions:empty {
    display: none;
  }
  .people li > [role='group'] {
    justify-content: flex-start;
    gap: 0 12px;
  }
  .people li .actions > .plain {
    padding-inline: 0;
  }
}

.invitation {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 20px;
}
.invitation .stack {
  flex: 1 1 16rem;
}
.qr {
  width: min(17rem, 100%);
  border-radius: 12px;
}
