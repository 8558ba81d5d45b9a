const mapBy = (items, field) => new Map(items.map((item) => [item[field], item]));

export default mapBy;
