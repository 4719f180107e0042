// Common given names and family titles, as `getSearchKey` returns them. A missing name only costs
// the user a confirmation, so words that could also head a quantity, such as "Bill", are left out.
const GIVEN_NAMES = new Set(
  `aaron abby abel abigail abuela abuelo ada adam adan adele adrian adriana adriano agnes agustin
ahmed aidan aisha aitor alain alan alba albert alberto alejandra alejandro alessandro alessia alex
alexa alexander alexandra alexandre alexis alfie alfonso alfredo ali alice alicia aline alison
alvaro amanda amber amelia amelie amir amy ana anders andre andrea andreas andreia andres andrew
andy angel angela angelo anita anja ann anna anne annie anthony antoine anton antonia antonio
arjun armando arthur arturo ashley astrid audrey austin ava axel barbara barry bart bas bea
beatrice beatriz becky belen bella ben benjamin bernard bernardo bernd beth betty bia bianca billy
birgit blanca bob bobby bonnie boris brad bram brandon brenda brian brigitte bruce bruna bruno
bryan caio caleb cameron camila camille carl carla carlo carlos carmen carol carolina caroline
catalina catarina catherine cathy cecilia celia celine cesar charles charlie charlotte chen chiara
chloe chris christian christina christine christopher cindy claire clara claude claudia claudio
colin connor craig cris cristian cristina daan dad daddy daisy dan dani daniel daniela danielle
danny dario darren dave davi david davide dean debbie debora deborah denis denise dennis derek
diana diane diego dieter diogo dirk dmitri dolores dominic donna dora doris dorothy doug douglas
duarte duda dylan ed eddie edgar edith edson eduarda eduardo edward elena eli eliane elias elisa
elise elizabeth ella ellen ellie elsa emil emilia emilie emilio emily emma enrique enzo eric erica
erik erika erin ernesto esteban esther ethan eva evan eve evelyn fabian fabiana fabio father
fatima federico felipe felix fernanda fernando filipa filipe finn fiona flavia flavio florian fran
frances francesca francesco francis francisca francisco francois frank fred freddie freya frida
gabi gabriel gabriela gabriele gareth gary gavin gemma geoff george georgia gerard gerardo
gilberto giorgio giovanna giovanni giulia giuseppe gloria goncalo gonzalo gordon grace graham gran
grandma grandpa granny greg greta guilherme guillaume guillermo gus gustavo hana hanna hannah hans
harriet harry hassan heather hector heidi heitor helen helena helene helga heloisa henk henri
henrique henry hilda hiro holly hugo ian ida ignacio igor iker ines ingrid irene iris isa isaac
isabel isabela isabella isabelle isla ivan ivy jack jackie jacob jacques jaime jake james jamie
jan jana jane janet jasmine jason javi javier jay jean jeff jen jenna jennifer jenny jens jeremy
jeroen jerry jess jesse jessica jesus jill jim jimena jimmy jo joan joana joanna joanne joao
joaquim joaquin joe joel joey johan johanna johannes john johnny jon jonas jonathan jordan jordi
jorge jose josefa joseph josh joshua joyce juan juana judith judy jules julia julian juliana julie
julien julio jurgen justin kai karen karin karina karl kate katharina katherine kathy katie katrin
kayla keith kelly ken kenji kevin kim klaus kyle lara larissa larry lars laura lauren laurent lea
leah leandro lee lena leo leon leonardo leonie leonor leticia lewis lia liam lidia lily lina linda
lisa livia liz logan lola lorena lorenzo lotte louis louise lourdes luana luca lucas lucia luciana
luciano lucie lucy luigi luis luisa luiz luiza lukas luke luna lupe lydia lynn madison mae maggie
maite mama maman mami manu manuel manuela mara marc marcel marcela marcelo marcia marcio marco
marcos marcus margaret margarida margarita maria mariana marie marina mario marion marisa mark
markus marta martha martin martina mary mason mateo mateus matheus mathieu matias matilda matilde
matt matteo matthew matthias mauricio max maxime maximilian maya meg megan mei mel melanie melissa
mercedes mia michael michel michele michelle miguel mike mila milo miriam mohamed mohammed molly
mom mommy monica monika monique morgan mother muhammad mum mummy murilo nacho nadia nana nancy
naomi natalia natalie natasha nathalie nathan ned neil nelson nicholas nick nico nicola nicolas
nicole niels nils nina noah noe noel noelia nora nuno nuria odile olga oliver olivia olivier ollie
oma omar opa oscar otavio otto owen pablo paco pai paloma pam pamela paola paolo papa papi pascal
pat patricia patrick paul paula pauline paulo pavel pedro peggy pepe pete peter petra phil philip
philipp philippe phoebe pia pierre piet pieter pietro pilar piotr priscila priya quentin quinn
rachel rafa rafael rafaela rahul raj ralph ramon raquel raul ray rebeca rebecca regina renan
renata renato rene rhea ricardo richard rick rita rob robert roberta roberto robin rocio rodrigo
roger rogerio ron ronaldo rory rosa rose rosie ross roy ruben ruby rui russell ruth ryan sabine
sabrina sally salvador sam samantha samuel sandra sanne santi santiago sara sarah scott sean
sebastian sergio sharon sheila silvia simon simone sofia sonia sophia sophie stefan stefano stella
steph stephanie stephen steve steven stuart sue susan susana susanne suzanne sven sylvia sylvie
tamara tania tanya tara tatiana taylor ted teresa terry tess tessa thais theo thiago thierry thijs
thomas tia tiago tim tina tio tobias toby todd tom tomas tommy toni tony tracy trevor tyler ursula
uwe valentin valentina valeria valerie vanessa vera veronica vicente vicky victor victoria vincent
vinicius violet virginia vitor vitoria vivian viviane vovo walter wayne wei wendy wesley will
willem william wolfgang xavier ximena yann yara yasmin yolanda yuki yusuf yves yvonne zach zara
zoe`.split(/\s/),
);

export function isGivenName(word: string): boolean {
  return GIVEN_NAMES.has(word);
}
