.server-facts {
  align-items: center;
  justify-content: center;
  column-gap: 32px;
  padding: 16px;
}
