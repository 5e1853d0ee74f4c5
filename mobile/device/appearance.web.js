export function overrideColorScheme(scheme) {
  document.documentElement.style.colorScheme = scheme ?? 'light dark';
}
