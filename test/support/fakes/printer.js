export const createFakePrinter = () => ({
  getFontUri: jest.fn(async () => 'file:///bundle/font.ttf'),
  printToFile: jest.fn(async () => 'file:///cache/Print/document.pdf'),
});
