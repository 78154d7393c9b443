export const airfieldEditing = {};

export const airfieldEditingErrors = {};
