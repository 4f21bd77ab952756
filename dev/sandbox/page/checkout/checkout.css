.checkout {
  max-width: 480px;
  min-height: 100dvh;
  margin: auto;
  padding: 16px;
}

.checkout button {
  min-height: 52px;
  font-size: 16px;
}

.checkout-summary {
  align-items: center;
  justify-content: center;
  text-align: center;
}

.checkout-summary h1 {
  font-size: 32px;
}

.checkout-summary .avatar {
  width: 72px;
  height: 72px;
}

.checkout-summary .icon {
  font-size: 34px;
}
