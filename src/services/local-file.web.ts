export async function openLocalFile(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
