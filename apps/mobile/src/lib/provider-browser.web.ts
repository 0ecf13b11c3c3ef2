export const RETURN_TO = 'web';

export async function visitProvider(url: string): Promise<void> {
  location.assign(url);
}
