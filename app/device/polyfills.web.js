// Browsers need none.
