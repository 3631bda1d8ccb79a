export class Asset {
  static fromModule = () => new Asset();

  downloaded = false;
  localUri = null;

  async downloadAsync() {
    this.downloaded = true;
    this.localUri = 'file:///cache/asset';
    return this;
  }
}
