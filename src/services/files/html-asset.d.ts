// Metro bundles an .html file as an asset, and the import gives its module id.
declare module "*.html" {
  const moduleId: number;
  export default moduleId;
}
