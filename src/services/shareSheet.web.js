export const copyText = async text => {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return false;
  }
};

export const shareText = async text => {
  if (!navigator.share) {
    return (await copyText(text)) ? 'copied' : 'failed';
  }
  return navigator.share({ text }).then(
    () => 'shared',
    error => (error.name === 'AbortError' ? 'dismissed' : 'failed'),
  );
};
