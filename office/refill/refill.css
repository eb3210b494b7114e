.refill-list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.refill-list > li {
  padding: 12px 0;
  border-top: 1px solid var(--rule);
}

.refill-list > .unplaced {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 12px;
}
