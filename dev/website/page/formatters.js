export function formatPrice({ price, currency }) {
  const options = {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    trailingZeroDisplay: 'stripIfInteger',
  };
  return new Intl.NumberFormat('en', options).format(price);
}

export function formatFileSize(bytes) {
  return bytes < 1024 * 1024 ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / 1024 / 1024).toFixed(1)} MB`;
}

export function formatTime(isoTime) {
  return new Date(isoTime).toLocaleTimeString([], { timeStyle: 'short' });
}
