.server-facts {
  align-items: center;
  justify-content: center;
  padding: 16px;
}
