import { Asset } from 'expo-asset';

export async function assetBytes(module: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(module).uri, { cache: 'force-cache' });
  if (!response.ok) throw new Error(`An asset answered ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
