// The loading page in index.html, which covers everything until the app is ready.
const curtain = document.getElementById('curtain')!;

export function explain(title: string, text: string) {
  curtain.ariaBusy = 'false';
  curtain.querySelector('h1')!.textContent = title;
  curtain.querySelector('p')!.textContent = text;
}

export const liftCurtain = () => curtain.remove();
