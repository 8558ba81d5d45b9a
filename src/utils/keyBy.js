const keyBy = (items, field) => Object.fromEntries(items.map((item) => [item[field], item]));

export default keyBy;
